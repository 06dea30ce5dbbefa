import { memo } from "react";
import type { Control } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  AmountField,
  ChoiceField,
  DateField,
  TextField,
} from "../../components/forms/FormFields";
import { FieldRow } from "../../components/inputs/FieldRow";
import { SectionTitle } from "../../components/typography/SectionTitle";
import type {
  StudentFormOutput,
  StudentFormValues,
} from "../../domain/forms/studentForm";
import { RATE_UNITS } from "../../domain/records/constants";

export const StudentFields = memo(function StudentFields({
  control,
}: {
  control: Control<StudentFormValues, unknown, StudentFormOutput>;
}) {
  const { t } = useTranslation();
  return (
    <>
      <FieldRow>
        <TextField
          control={control}
          name="firstName"
          kind="name"
          label={t("field.firstName")}
        />
        <TextField
          control={control}
          name="lastName"
          kind="name"
          label={t("field.lastName")}
        />
      </FieldRow>
      <FieldRow>
        <AmountField
          control={control}
          name="defaultRate"
          label={t("field.defaultRate")}
        />
        <DateField
          control={control}
          name="startDate"
          label={t("field.startDate")}
        />
      </FieldRow>
      <ChoiceField
        control={control}
        name="rateUnit"
        label={t("field.rateUnit")}
        options={RATE_UNITS}
        getOptionLabel={(unit) => t(`rate.unit.${unit}`)}
      />

      <SectionTitle>{t("student.contactSection")}</SectionTitle>
      <TextField
        control={control}
        name="phone"
        kind="phone"
        label={t("field.phone")}
      />
      <TextField
        control={control}
        name="email"
        kind="email"
        label={t("field.email")}
      />
      <TextField
        control={control}
        name="parentName"
        kind="name"
        label={t("field.parentName")}
      />
      <TextField
        control={control}
        name="parentPhone"
        kind="phone"
        label={t("field.parentPhone")}
      />
      <TextField
        control={control}
        name="parentEmail"
        kind="email"
        label={t("field.parentEmail")}
      />

      <SectionTitle>{t("student.privateSection")}</SectionTitle>
      <TextField
        control={control}
        name="addressNotes"
        kind="note"
        label={t("field.addressNotes")}
      />
      <TextField
        control={control}
        name="notes"
        kind="note"
        label={t("field.notes")}
      />
    </>
  );
});
