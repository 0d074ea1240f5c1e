import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { usePrefersReducedMotion } from '../hooks/usePrefersReducedMotion';
import { AccountFormScreen } from '../screens/AccountForm/AccountFormScreen';
import { BatchRunScreen } from '../screens/Batch/BatchRunScreen';
import { BatchScreen } from '../screens/Batch/BatchScreen';
import { DeclarationFormScreen } from '../screens/DeclarationForm/DeclarationFormScreen';
import { MovementDetailScreen } from '../screens/MovementDetail/MovementDetailScreen';
import { GoodsScreen } from '../screens/NoteCard/GoodsScreen';
import { NoteCardScreen } from '../screens/NoteCard/NoteCardScreen';
import { NoteListScreen } from '../screens/NoteList/NoteListScreen';
import { PasteLinkScreen } from '../screens/PasteLink/PasteLinkScreen';
import { AboutScreen } from '../screens/Settings/AboutScreen';
import { LicencesScreen } from '../screens/Settings/LicencesScreen';
import { SettingsScreen } from '../screens/Settings/SettingsScreen';
import { usePalette } from '../theme/usePalette';
import { MainTabs } from './MainTabs';
import type { StackRoutes } from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();

export function MainStack(): ReactElement {
  const { background } = usePalette();
  const prefersReducedMotion = usePrefersReducedMotion();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }),
    [background],
  );
  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, animation: prefersReducedMotion ? 'none' : 'default' }}
      >
        <Stack.Screen name="Tabs" component={MainTabs} />
        <Stack.Screen name="AccountForm" component={AccountFormScreen} />
        <Stack.Screen name="PasteLink" component={PasteLinkScreen} />
        <Stack.Screen name="NoteCard" component={NoteCardScreen} />
        <Stack.Screen name="Goods" component={GoodsScreen} />
        <Stack.Screen name="MovementDetail" component={MovementDetailScreen} />
        <Stack.Screen name="DeclarationForm" component={DeclarationFormScreen} />
        <Stack.Screen name="Batch" component={BatchScreen} />
        <Stack.Screen name="BatchRun" component={BatchRunScreen} />
        <Stack.Screen name="NoteList" component={NoteListScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
