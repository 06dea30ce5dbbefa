import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { FLOATING_BUTTON_CLEARANCE } from "../../components/buttons/FloatingAddButton";
import { Icon } from "../../components/icons/Icon";
import { SearchInput } from "../../components/inputs/SearchInput";
import { EmptyState } from "../../components/layout/EmptyState";
import { ListRow } from "../../components/lists/ListRow";
import { RecordList } from "../../components/lists/RecordList";
import { SectionTitle } from "../../components/typography/SectionTitle";
import type { Student } from "../../domain/records/types";
import { searchStudents } from "../../domain/students/studentQueries";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useRecords } from "../../hooks/useRecords";
import { ExportReminder } from "./ExportReminder";
import { StudentRow } from "./StudentRow";
import { UnmarkedCard } from "./UnmarkedCard";
import type { Selection } from "./useSelection";

interface ActiveStudentListProps {
  students: Student[];
  selection: Selection;
  /** The student shown in the detail pane. */
  highlightedId?: string;
  onOpenStudent: (studentId: string) => void;
}

export function ActiveStudentList({
  students,
  selection: { selectedIds, toggleId },
  highlightedId,
  onOpenStudent,
}: ActiveStudentListProps) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const inactiveCount = useRecords().students.size - students.length;
  const [query, setQuery] = useState("");

  return (
    <RecordList
      data={searchStudents(students, query)}
      bottomPadding={FLOATING_BUTTON_CLEARANCE}
      ListHeaderComponent={
        <View className="gap-3 pb-2 pt-1">
          <SearchInput
            label={t("students.search")}
            value={query}
            onChange={setQuery}
          />
          {/* Searching and selecting need the room for rows. */}
          {query === "" && !selectedIds && <UnmarkedCard />}
          <ExportReminder />
          <SectionTitle>{t("students.active")}</SectionTitle>
        </View>
      }
      ListEmptyComponent={
        students.length === 0 ? (
          <EmptyState
            icon="account-group-outline"
            title={t("students.noActiveTitle")}
            message={t("students.noActiveMessage")}
          />
        ) : (
          <EmptyState
            icon="magnify"
            title={t("common.noResults", { query })}
            message={t("students.noResultsMessage")}
          />
        )
      }
      ListFooterComponent={
        <ListRow
          leading={<Icon name="archive-outline" />}
          title={t("inactive.title")}
          value={String(inactiveCount)}
          valueColor="muted"
          trailing={<Icon name="chevron-right" />}
          onPress={() => navigation.navigate("InactiveStudents")}
        />
      }
      renderItem={({ item }) => (
        <StudentRow
          student={item}
          isChecked={selectedIds?.includes(item.id)}
          isHighlighted={item.id === highlightedId}
          onPress={selectedIds ? toggleId : onOpenStudent}
          onLongPress={toggleId}
        />
      )}
    />
  );
}
