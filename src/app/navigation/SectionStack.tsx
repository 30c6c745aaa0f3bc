import type {Section} from '@/shared/navigation/section';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useTranslation} from 'react-i18next';

const Stack = createNativeStackNavigator();

export function SectionStack({section}: {section: Section}): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <Stack.Navigator
      screenOptions={{
        headerShown: false,
        title: t(`navigation.sections.${section.id}`),
      }}>
      {section.screens.map(({name, component}) => (
        <Stack.Screen key={name} name={name} component={component} />
      ))}
    </Stack.Navigator>
  );
}
