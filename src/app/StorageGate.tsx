import { useQuery } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAppCore } from '../context/useAppCore';
import { queryKeys } from '../services/queryKeys';
import { openStorage } from '../services/storage/openStorage';
import type { Palette } from '../theme/palette';
import { useThemedStyles } from '../theme/usePalette';
import { FatalErrorView } from './FatalErrorView';
import { useAppEffects } from './useAppEffects';

/** Shows its children once storage is open. A failed read never passes for a fresh install. */
export function StorageGate({ children }: { children: ReactNode }): ReactElement {
  const core = useAppCore();
  const styles = useThemedStyles(createStyles);
  const { data, isError, refetch } = useQuery({
    queryKey: queryKeys.startup,
    queryFn: () => openStorage(core),
  });
  useAppEffects(data === 'ready');

  if (isError) {
    return <FatalErrorView cause="storageFailed" onRestart={refetch} />;
  }
  if (data === 'newerFormat') {
    return <FatalErrorView cause="newerFormat" />;
  }
  return <View style={styles.launchBackground}>{data === 'ready' && children}</View>;
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    launchBackground: { flex: 1, backgroundColor: palette.headerBackground },
  });
