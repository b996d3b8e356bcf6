import { useTranslation } from 'react-i18next';
import { MAX_TITLE_LENGTH } from '../../domain/text';
import { TextInputDialog } from './TextInputDialog';

interface RenameDialogProps {
  name: string;
  onRename: (name: string) => Promise<unknown>;
  onClose: () => void;
}

export function RenameDialog({ name, onRename, onClose }: RenameDialogProps) {
  const { t } = useTranslation();
  return (
    <TextInputDialog
      title={t('common.rename')}
      label={t('fields.name')}
      initialValue={name}
      maxLength={MAX_TITLE_LENGTH}
      onSubmit={onRename}
      onClose={onClose}
    />
  );
}
