import type { ReactElement } from "react";
import { useLocale } from "@/hooks/shell/useLocale";
import { Button } from "./button";

interface SaveButtonsProps {
  busy: boolean;
  onSave(): void;
  /** For a record that exists. */
  onDelete?(): void;
  /** For one that does not. */
  onSaveAndAdd?(): void;
}

/** A form's footer. */
export function SaveButtons({ busy, onSave, onDelete, onSaveAndAdd }: SaveButtonsProps): ReactElement {
  const { t } = useLocale();
  return (
    <>
      {!onDelete && onSaveAndAdd && (
        <Button
          small
          variant="tinted"
          label={t("entries.saveAndAdd")}
          className="flex-1 px-2 py-0"
          onPress={onSaveAndAdd}
          testID="save-and-add"
        />
      )}
      {onDelete && (
        <Button
          variant="danger"
          icon="delete-outline"
          label={t("common.delete")}
          className="flex-1 px-2"
          onPress={onDelete}
          testID="delete"
        />
      )}
      <Button label={t("common.save")} className="flex-1 px-2" busy={busy} onPress={onSave} testID="save" />
    </>
  );
}
