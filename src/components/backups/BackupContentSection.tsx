import { useTranslation } from 'react-i18next';
import type { BackupContent } from '../../domain/backup/backup';
import { RowCard } from '../common/Card';
import { IconBadge } from '../common/IconBadge';
import { ListRow } from '../common/ListRow';
import { Notice } from '../common/Notice';
import { Section } from '../common/Section';
import { useConfigurationFormatters } from '../configuration/useConfigurationFormatters';

export function BackupContentSection({ content }: { content: BackupContent }) {
  const { t } = useTranslation();
  const { formatClockSettings, formatZoneSummary } = useConfigurationFormatters();
  const { profiles, calendars, timeZone, clock, outputLabels } = content;

  const calendarTexts = calendars.map(
    ({ slot, events }) =>
      `${t('common.slotName', { slot })} · ${t('common.eventCount', { count: events.length })}`,
  );
  const rows = [
    { name: 'profiles', icon: 'tune-variant', text: profiles.map(({ name }) => name).join(', ') },
    { name: 'calendars', icon: 'calendar-month', text: calendarTexts.join('\n') },
    { name: 'timeZone', icon: 'earth', text: timeZone && formatZoneSummary(timeZone) },
    { name: 'clock', icon: 'clock-outline', text: clock && formatClockSettings(clock) },
    {
      name: 'outputLabels',
      icon: 'label-outline',
      text: outputLabels.map(({ label }) => label).join(', '),
    },
  ] as const;

  return (
    <Section icon="archive-outline" title={t('backups.create.contentTitle')}>
      <RowCard>
        {rows.map(({ name, icon, text }) => (
          <ListRow
            key={name}
            title={t(`backups.parts.${name}`)}
            description={text || t('backups.create.none')}
            leading={<IconBadge icon={icon} tone={text ? 'primary' : 'neutral'} />}
          />
        ))}
      </RowCard>
      <Notice icon="shield-check-outline" message={t('backups.create.privacy')} />
    </Section>
  );
}
