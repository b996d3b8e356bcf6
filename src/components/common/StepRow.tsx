import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { IconBadge } from './IconBadge';
import { ListRow } from './ListRow';

const STEP_BADGES = {
  waiting: { icon: 'dots-horizontal', tone: 'neutral' },
  done: { icon: 'check', tone: 'success' },
  skipped: { icon: 'minus', tone: 'neutral' },
  failed: { icon: 'exclamation', tone: 'error' },
} as const;

interface StepRowProps {
  status: keyof typeof STEP_BADGES | 'running';
  title: string;
  description?: string | null;
  badge?: ReactNode;
}

/** One step of a long operation. List the steps in a RowCard. */
export function StepRow({ status, ...rowProps }: StepRowProps) {
  const { t } = useTranslation();
  const indicator = (
    <View accessible role="img" aria-label={t(`common.stepStatus.${status}`)}>
      {status === 'running' ? (
        <ActivityIndicator style={styles.spinner} />
      ) : (
        <IconBadge {...STEP_BADGES[status]} />
      )}
    </View>
  );
  return <ListRow {...rowProps} leading={indicator} isDisabled={status === 'waiting'} />;
}

const styles = StyleSheet.create({ spinner: { width: 40, height: 40 } });
