import { DarkTheme, DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import { ClientDetailScreen } from '../screens/clients/ClientDetailScreen';
import { EditClientScreen, NewClientScreen } from '../screens/clients/ClientFormScreens';
import { ClientImportScreen } from '../screens/clients/import/ClientImportScreen';
import { ChemicalDetailScreen } from '../screens/inventory/ChemicalDetailScreen';
import { EditChemicalScreen, NewChemicalScreen } from '../screens/inventory/ChemicalFormScreens';
import { JobDetailScreen } from '../screens/jobs/detail/JobDetailScreen';
import { EditJobScreen, NewJobScreen } from '../screens/jobs/form/JobFormScreens';
import { CameraScreen } from '../screens/jobs/photos/CameraScreen';
import { PhotoViewerScreen } from '../screens/jobs/photos/PhotoViewerScreen';
import { SiteRecordScreen } from '../screens/jobs/record/SiteRecordScreen';
import { ServiceReportScreen } from '../screens/jobs/report/ServiceReportScreen';
import { SignatureScreen } from '../screens/jobs/report/SignatureScreen';
import { DebtorsScreen } from '../screens/reports/Debtors';
import { ExpensesScreen } from '../screens/reports/ExpensesScreen';
import { BusinessDetailsScreen } from '../screens/settings/BusinessDetailsScreen';
import { LookupsScreen } from '../screens/settings/LookupsScreen';
import type { StackParams } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackParams>();

export function RootNavigator(): ReactElement {
  const { scheme, colors } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  const navigationTheme: Theme = {
    ...baseTheme,
    colors: {
      ...baseTheme.colors,
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      border: colors.separator,
    },
  };

  // The native root view shows during transitions.
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors.background]);

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="JobDetail" component={JobDetailScreen} />
        <Stack.Screen name="NewJob" component={NewJobScreen} />
        <Stack.Screen name="EditJob" component={EditJobScreen} />
        <Stack.Screen name="Camera" component={CameraScreen} />
        <Stack.Screen name="SiteRecord" component={SiteRecordScreen} />
        <Stack.Screen name="ServiceReport" component={ServiceReportScreen} />
        <Stack.Screen name="ClientDetail" component={ClientDetailScreen} />
        <Stack.Screen name="NewClient" component={NewClientScreen} />
        <Stack.Screen name="EditClient" component={EditClientScreen} />
        <Stack.Screen name="ClientImport" component={ClientImportScreen} />
        <Stack.Screen name="ChemicalDetail" component={ChemicalDetailScreen} />
        <Stack.Screen name="NewChemical" component={NewChemicalScreen} />
        <Stack.Screen name="EditChemical" component={EditChemicalScreen} />
        <Stack.Screen name="Expenses" component={ExpensesScreen} />
        <Stack.Screen name="Debtors" component={DebtorsScreen} />
        <Stack.Screen name="BusinessDetails" component={BusinessDetailsScreen} />
        <Stack.Screen name="Lookups" component={LookupsScreen} />
        {/* On these screens a horizontal drag must not start the back gesture of iOS. */}
        <Stack.Group screenOptions={{ gestureEnabled: false }}>
          <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
          <Stack.Screen name="Signature" component={SignatureScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
