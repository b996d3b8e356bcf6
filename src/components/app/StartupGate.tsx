import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useAppTheme } from '../../hooks/useAppTheme';
import { useRuntime } from '../../hooks/useRuntime';
import { useSnackbar } from '../../hooks/useSnackbar';
import { loadAppData } from '../../stores/actions/loadAppData';
import { Logo } from '../common/Logo';
import { FatalErrorView } from './FatalErrorView';

// Equal to `imageWidth` in app.json, so that the logo keeps its size after the splash screen.
const SPLASH_LOGO_SIZE = 240;

/** Renders `children` once the stored data has loaded, and reports storage failures. */
export function StartupGate({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { showError } = useSnackbar();
  const runtime = useRuntime();
  const { loadStatus, failedWrite } = useStore(runtime.stores.storageStatus);

  useEffect(() => {
    if (!failedWrite) return;
    showError(t(`connect.failedWrite.${failedWrite}`));
    runtime.stores.storageStatus.setState({ failedWrite: null });
  }, [failedWrite, runtime, showError, t]);

  if (loadStatus === 'loaded') return children;
  if (loadStatus === 'failed') {
    return (
      <FatalErrorView
        title={t('errors.startup.title')}
        message={t('errors.startup.message')}
        actionLabel={t('common.tryAgain')}
        onAction={() => void loadAppData(runtime)}
      />
    );
  }
  return (
    <View style={[styles.splash, { backgroundColor: colors.header }]}>
      <Logo size={SPLASH_LOGO_SIZE} />
    </View>
  );
}

const styles = StyleSheet.create({
  splash: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
