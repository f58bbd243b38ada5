import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AudienceField, AudienceRows } from '../../components/AudienceFields';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { X } from '../../components/icons';
import type { Audience } from '../../utils/audience';
import { CLEARED_FIELDS, FieldPicker } from './FieldPicker';

interface AudienceDialogProps {
  /** When undefined, the dialog first lists the fields. */
  initialField?: AudienceField;
  audience: Partial<Audience>;
  onChange: (changes: Partial<Audience>) => void;
  onClose: () => void;
}

/** Changes or removes one field, then closes. */
export function AudienceDialog({
  initialField,
  audience,
  onChange,
  onClose,
}: AudienceDialogProps): ReactNode {
  const { t } = useTranslation();
  const [field, setField] = useState(initialField);

  function applyChanges(changes: Partial<Audience>): void {
    onChange(changes);
    onClose();
  }

  if (!field) {
    return (
      <Dialog title={t('meeting.person')} onClose={onClose}>
        <AudienceRows audience={audience} onEdit={setField} />
      </Dialog>
    );
  }
  const isRemovable = Object.keys(CLEARED_FIELDS[field]).some(
    key => audience[key as keyof Audience],
  );
  return (
    <Dialog title={t(`field.${field}`)} isTall={field === 'city'} onClose={onClose}>
      <FieldPicker field={field} audience={audience} onChange={applyChanges} />
      {isRemovable && (
        <Button
          variant="plain"
          icon={X}
          label={t('field.remove')}
          onPress={() => applyChanges(CLEARED_FIELDS[field])}
        />
      )}
    </Dialog>
  );
}

/** `dialog` must be rendered by the caller; it is null until `editField` is called. */
export function useAudienceDialog(
  audience: AudienceDialogProps['audience'],
  onChange: AudienceDialogProps['onChange'],
): { dialog: ReactNode; editField: (field: AudienceField) => void } {
  const [field, setField] = useState<AudienceField>();
  const dialog = field ? (
    <AudienceDialog
      initialField={field}
      audience={audience}
      onChange={onChange}
      onClose={() => setField(undefined)}
    />
  ) : null;
  return { dialog, editField: setField };
}
