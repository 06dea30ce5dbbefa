import { useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { DateRangeInput } from "../../components/inputs/DateRangeInput";
import { SearchInput } from "../../components/inputs/SearchInput";
import { EmptyState } from "../../components/layout/EmptyState";
import { Screen } from "../../components/layout/Screen";
import { RecordList } from "../../components/lists/RecordList";
import { SectionTitle } from "../../components/typography/SectionTitle";
import {
  isInactiveSinceWithin,
  listStudents,
  searchStudents,
} from "../../domain/students/studentQueries";
import type { ScreenProps } from "../../hooks/useAppNavigation";
import { useRecords } from "../../hooks/useRecords";
import { StudentRow } from "./StudentRow";

export function InactiveStudentsScreen({
  navigation,
}: ScreenProps<"InactiveStudents">) {
  const { t } = useTranslation();
  const { students } = useRecords();
  const [query, setQuery] = useState("");
  const [range, setRange] = useState({ start: "", end: "" });
  const inactiveStudents = useMemo(
    () => listStudents(students, "inactive"),
    [students],
  );

  return (
    <Screen title={t("inactive.title")}>
      {inactiveStudents.length === 0 ? (
        <EmptyState
          icon="archive-outline"
          title={t("inactive.emptyTitle")}
          message={t("inactive.emptyMessage")}
        />
      ) : (
        <RecordList
          data={searchStudents(inactiveStudents, query).filter((student) =>
            isInactiveSinceWithin(student, range),
          )}
          ListHeaderComponent={
            <View className="gap-2 pb-4 pt-1">
              <SearchInput
                label={t("students.search")}
                value={query}
                onChange={setQuery}
              />
              <SectionTitle>{t("inactive.filter")}</SectionTitle>
              <DateRangeInput isOptional value={range} onChange={setRange} />
            </View>
          }
          ListEmptyComponent={
            <EmptyState
              icon="magnify"
              title={t("inactive.noMatchTitle")}
              message={t("inactive.noMatchMessage")}
            />
          }
          renderItem={({ item }) => (
            <StudentRow
              student={item}
              onPress={(studentId) =>
                navigation.navigate("StudentDetail", { studentId })
              }
            />
          )}
        />
      )}
    </Screen>
  );
}
