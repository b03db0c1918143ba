import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

/** Calls `onBack` instead of closing the screen on Android's back button. `pop` still closes it. */
export function useBackInterception(onBack) {
  const navigation = useNavigation();
  const handleBack = useEffectEvent(onBack);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', (event) => {
        if (event.data.action.type !== 'GO_BACK') return;
        event.preventDefault();
        handleBack();
      }),
    [navigation],
  );
}
