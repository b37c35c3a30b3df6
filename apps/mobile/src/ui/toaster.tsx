import { Toaster as Sonner } from 'sonner-native';
import { Icon } from './icon';
import { TOUCH, TYPE, useColours } from './theme';

export function Toaster() {
  const colours = useColours();
  return (
    <Sonner
      position="top-center"
      visibleToasts={2}
      icons={{
        success: <Icon name="check-bold" colour="ground" />,
        error: <Icon name="alert-octagon" colour="ground" />,
        info: <Icon name="information-outline" colour="ground" />,
      }}
      toastOptions={{
        style: { backgroundColor: colours.ink, borderRadius: 0 },
        titleStyle: { ...TYPE.smallStrong, fontWeight: '400', color: colours.ground },
        actionButtonStyle: {
          minHeight: TOUCH,
          justifyContent: 'center',
          backgroundColor: colours.signal,
          borderRadius: 0,
          borderWidth: 0,
        },
        actionButtonTextStyle: { ...TYPE.smallStrong, fontWeight: '400', color: colours.onSignal },
      }}
    />
  );
}
