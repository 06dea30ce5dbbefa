import { memo } from "react";
import { Image, StyleSheet, Text, View } from "react-native";

import type { Student } from "../../domain/records/types";
import { getInitials } from "../../domain/students/studentQueries";
import { useWorkspace } from "../../provider/WorkspaceProvider";
import { Icon } from "../icons/Icon";

interface AvatarProps {
  student?: Pick<Student, "firstName" | "lastName" | "photoPath">;
  /** Shown in place of the stored photo. */
  previewUri?: string;
  size?: number;
}

/** The initials lie under the photo, so they show if its file is missing. */
export const Avatar = memo(function Avatar({
  student,
  previewUri,
  size = 48,
}: AvatarProps) {
  const { photos } = useWorkspace();
  const uri =
    previewUri ??
    (student?.photoPath ? photos.getUri(student.photoPath) : undefined);
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full bg-line"
      style={{ width: size, height: size }}
    >
      {student ? (
        <Text
          allowFontScaling={false}
          className="font-bold text-ink"
          style={{ fontSize: size * 0.36 }}
        >
          {getInitials(student)}
        </Text>
      ) : (
        <Icon name="account" size={size / 2} />
      )}
      {uri !== undefined && (
        <Image
          testID="student-photo"
          source={{ uri }}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
});
