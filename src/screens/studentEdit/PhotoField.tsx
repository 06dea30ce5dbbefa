import { memo } from "react";
import { useController, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { pickPhoto } from "../../actions/photoPicking";
import { Button } from "../../components/buttons/Button";
import { ButtonRow } from "../../components/buttons/ButtonRow";
import { IconButton } from "../../components/buttons/IconButton";
import { Avatar } from "../../components/students/Avatar";
import type {
  StudentFormOutput,
  StudentFormValues,
} from "../../domain/forms/studentForm";
import type { Student } from "../../domain/records/types";
import { useAction } from "../../hooks/useAction";
import type { ImageSource } from "../../interfaces/services";
import { useFeedback } from "../../provider/feedback";
import { useWorkspace } from "../../provider/WorkspaceProvider";

interface PhotoFieldProps {
  form: UseFormReturn<StudentFormValues, unknown, StudentFormOutput>;
  student?: Student;
}

export const PhotoField = memo(function PhotoField({
  form,
  student,
}: PhotoFieldProps) {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { showPrompt, askConfirmation } = useFeedback();
  const runAction = useAction("photo");
  const {
    field: { value: photo, onChange },
  } = useController({ control: form.control, name: "photo" });

  const photoPath = photo.action === "keep" ? student?.photoPath : undefined;
  const previewUri =
    photo.action === "replace"
      ? `data:image/jpeg;base64,${photo.base64Jpeg}`
      : undefined;

  async function explainDeniedPermission() {
    const isConfirmed = await askConfirmation({
      title: t("photo.deniedTitle"),
      paragraphs: [t("photo.deniedMessage")],
      confirmLabel: t("photo.openSettings"),
      variant: "primary",
      dismissLabel: t("photo.notNow"),
    });
    if (isConfirmed) await workspace.services.system.openSettings();
  }

  const choosePhoto = (source: ImageSource) =>
    runAction(async () => {
      const result = await pickPhoto(workspace, source, {
        studentId: student?.id,
        values: form.getValues(),
      });
      if (result.status === "picked")
        onChange({ action: "replace", base64Jpeg: result.base64Jpeg });
      if (result.status === "denied") await explainDeniedPermission();
      if (result.status === "unreadable") {
        await showPrompt({
          title: t("photo.unreadableTitle"),
          paragraphs: [t("photo.unreadableMessage")],
        });
      }
    });

  return (
    <View
      role="group"
      aria-label={t("photo.label")}
      className="flex-row items-center gap-3"
    >
      <Avatar
        student={student && { ...student, photoPath }}
        previewUri={previewUri}
        size={72}
      />
      <View className="flex-1">
        <ButtonRow>
          <Button
            icon="camera-outline"
            label={t("photo.camera")}
            onPress={() => choosePhoto("camera")}
          />
          <Button
            icon="image-outline"
            label={t("photo.library")}
            onPress={() => choosePhoto("library")}
          />
          {Boolean(previewUri ?? photoPath) && (
            <IconButton
              icon="trash-can-outline"
              label={t("photo.remove")}
              onPress={() => onChange({ action: "remove" })}
            />
          )}
        </ButtonRow>
      </View>
    </View>
  );
});
