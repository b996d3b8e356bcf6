import { useTranslation } from 'react-i18next';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useConfirmation } from '../../hooks/useConfirmation';
import { useRuntime } from '../../hooks/useRuntime';
import { useSnackbar } from '../../hooks/useSnackbar';
import { deleteLocalData } from '../../stores/actions/deleteLocalData';
import { forgetAllPasswords } from '../../stores/actions/forgetPasswords';
import { AppIcon } from '../common/AppIcon';
import { RowCard } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';

const DELETIONS = [
  { name: 'forgetPasswords', icon: 'key-remove', deleteData: forgetAllPasswords },
  { name: 'deleteData', icon: 'delete-outline', deleteData: deleteLocalData },
] as const;

export function LocalDataSection() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const requestConfirmation = useConfirmation();
  const { showSuccess } = useSnackbar();

  const [confirmDeletion] = useAsyncAction(
    async ({ name, deleteData }: (typeof DELETIONS)[number]) => {
      const isConfirmed = await requestConfirmation({
        title: t(`settings.${name}.question`),
        message: t(`settings.${name}.message`),
        confirmLabel: t(`settings.${name}.confirm`),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await deleteData(runtime);
      showSuccess(t(`settings.${name}.done`));
    },
  );

  return (
    <Section icon="shield-lock-outline" title={t('settings.privacy')}>
      <Notice title={t('settings.trust.title')} message={t('settings.trust.message')} />
      <RowCard>
        {DELETIONS.map((deletion) => (
          <ListRow
            key={deletion.name}
            title={t(`settings.${deletion.name}.title`)}
            titleColor="error"
            leading={<AppIcon name={deletion.icon} color="error" />}
            trailing={null}
            onPress={() => confirmDeletion(deletion)}
          />
        ))}
      </RowCard>
    </Section>
  );
}
