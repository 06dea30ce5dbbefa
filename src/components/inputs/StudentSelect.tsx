import { type Ref, useImperativeHandle, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  getFullName,
  listStudents,
} from "../../domain/students/studentQueries";
import { useStudents } from "../../hooks/useRecords";
import { Touchable } from "../buttons/Touchable";
import { type Option, OptionDialog } from "../dialogs/OptionDialog";
import { PickerValue } from "./PickerValue";

interface StudentSelectProps {
  /** A student id; empty for none, or for all students if `allowsAll`. */
  value: string;
  onChange: (studentId: string) => void;
  allowsAll?: boolean;
  includesInactive?: boolean;
  hasError?: boolean;
  /** A form focuses its first invalid field, which here opens the list. */
  ref?: Ref<{ focus: () => void }>;
}

export function StudentSelect({
  value,
  onChange,
  allowsAll = false,
  includesInactive = false,
  hasError = false,
  ref,
}: StudentSelectProps) {
  const { t } = useTranslation();
  const students = useStudents();
  const [isOpen, setIsOpen] = useState(false);
  const selectedStudent = students.get(value);
  const emptyLabel = t(allowsAll ? "field.allStudents" : "field.chooseStudent");
  const text = selectedStudent ? getFullName(selectedStudent) : emptyLabel;

  useImperativeHandle(ref, () => ({ focus: () => setIsOpen(true) }), []);

  function listOptions(): Option[] {
    const inactiveStudents = listStudents(students, "inactive").filter(
      ({ id }) => includesInactive || id === value,
    );
    const options = [
      ...listStudents(students, "active"),
      ...inactiveStudents,
    ].map((student) => ({
      value: student.id,
      label: getFullName(student),
      description:
        student.status === "inactive" ? t("student.inactive") : undefined,
    }));
    return allowsAll ? [{ value: "", label: emptyLabel }, ...options] : options;
  }

  return (
    <>
      <Touchable
        aria-label={`${t("field.student")}: ${text}`}
        aria-expanded={isOpen}
        onPress={() => setIsOpen(true)}
      >
        <PickerValue
          text={text}
          isPlaceholder={!selectedStudent && !allowsAll}
          hasError={hasError}
          icon="chevron-down"
        />
      </Touchable>
      {isOpen && (
        <OptionDialog
          title={t("field.student")}
          searchLabel={t("students.search")}
          options={listOptions()}
          value={value}
          onSelect={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
