import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "../../components/buttons/Button";
import { FloatingAddButton } from "../../components/buttons/FloatingAddButton";
import { IconButton } from "../../components/buttons/IconButton";
import { Screen } from "../../components/layout/Screen";
import { AppText } from "../../components/typography/AppText";
import { MAX_ACTIVE_STUDENTS } from "../../domain/records/constants";
import { RefusalError } from "../../domain/records/refusalError";
import {
  isStudentLimitReached,
  listStudents,
} from "../../domain/students/studentQueries";
import { useErrorReporter } from "../../hooks/useAction";
import { useAppNavigation } from "../../hooks/useAppNavigation";
import { useRecords } from "../../hooks/useRecords";
import { useTwoPaneLayout } from "../../hooks/useTwoPaneLayout";
import { StudentDetailPane } from "../studentDetail/StudentDetailPane";
import { ActiveStudentList } from "./ActiveStudentList";
import { FirstUseState } from "./FirstUseState";
import { SelectionActions } from "./SelectionActions";
import { useSelection } from "./useSelection";

export function StudentsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const records = useRecords();
  const reportError = useErrorReporter();
  const hasTwoPanes = useTwoPaneLayout();
  const selection = useSelection();
  const [paneStudentId, setPaneStudentId] = useState<string>();

  const students = listStudents(records.students, "active");
  const paneStudent = hasTwoPanes
    ? (students.find(({ id }) => id === paneStudentId) ?? students[0])
    : undefined;
  const { selectedIds } = selection;

  function addStudent() {
    if (isStudentLimitReached(records))
      reportError(new RefusalError("studentLimit"));
    else navigation.navigate("StudentEdit", {});
  }

  function openStudent(studentId: string) {
    if (hasTwoPanes) setPaneStudentId(studentId);
    else navigation.navigate("StudentDetail", { studentId });
  }

  const headerActions = selectedIds ? (
    <>
      <Button
        variant="link"
        label={t("students.selectAll")}
        onPress={() => selection.setSelectedIds(students.map(({ id }) => id))}
      />
      <IconButton
        icon="close"
        label={t("students.endSelection")}
        onPress={() => selection.setSelectedIds(undefined)}
      />
    </>
  ) : (
    <>
      <ActiveCount count={students.length} />
      {students.length > 0 && (
        <IconButton
          icon="checkbox-multiple-marked-outline"
          label={t("students.select")}
          onPress={() => selection.setSelectedIds([])}
        />
      )}
    </>
  );

  return (
    <Screen
      isTab
      title={
        selectedIds
          ? t("students.selected", { count: selectedIds.length })
          : t("tabs.Students")
      }
      headerActions={headerActions}
      footer={
        selectedIds && (
          <SelectionActions
            students={students.filter(({ id }) => selectedIds.includes(id))}
          />
        )
      }
    >
      {records.students.size === 0 ? (
        <FirstUseState onAddStudent={addStudent} />
      ) : (
        <View className="flex-1 flex-row">
          <View className="flex-[4]">
            <ActiveStudentList
              students={students}
              selection={selection}
              highlightedId={paneStudent?.id}
              onOpenStudent={openStudent}
            />
            {!selectedIds && (
              <FloatingAddButton
                label={t("students.add")}
                onPress={addStudent}
              />
            )}
          </View>
          {paneStudent && (
            <View className="flex-[5] border-l border-line">
              <StudentDetailPane
                key={paneStudent.id}
                student={paneStudent}
                showsActions
              />
            </View>
          )}
        </View>
      )}
    </Screen>
  );
}

function ActiveCount({ count }: { count: number }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t("students.activeCount", {
        active: count,
        limit: MAX_ACTIVE_STUDENTS,
      })}
      className={`rounded-full bg-card px-3 py-1 ${count === 0 ? "mr-3" : ""}`}
    >
      <AppText variant="label">{`${count} / ${MAX_ACTIVE_STUDENTS}`}</AppText>
    </View>
  );
}
