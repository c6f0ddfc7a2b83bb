import { NavigationContext, StackActions } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useState } from 'react';

let visibleModalCount = 0;

/**
 * Adapts the `action` of a link or notification. NAVIGATE reuses the focused screen when it has the
 * target's name, which would leave its modal on top or unmount its form, so it becomes a PUSH.
 */
export function getModalSafeAction(action) {
  const shouldPush = visibleModalCount > 0 && action?.type === 'NAVIGATE' && !action.payload.pop;
  return shouldPush ? StackActions.push(action.payload.name, action.payload.params) : action;
}

/**
 * Ties a modal to the screen that renders it, and returns whether to show it. When another screen
 * gains the focus, the modal is closed, or with `shouldRestore` hidden until its screen is back.
 */
export function useScreenModal({ onClose, shouldRestore = false }) {
  const navigation = useContext(NavigationContext);
  const [isVisible, setIsVisible] = useState(true);
  const dismissModal = useEffectEvent(() => (shouldRestore ? setIsVisible(false) : onClose()));

  useEffect(() => {
    if (!isVisible) return undefined;
    visibleModalCount += 1;
    return () => {
      visibleModalCount -= 1;
    };
  }, [isVisible]);

  useEffect(() => {
    if (!navigation) return undefined;
    const removeBlurListener = navigation.addListener('blur', () => dismissModal());
    const removeFocusListener = navigation.addListener('focus', () => setIsVisible(true));
    return () => {
      removeBlurListener();
      removeFocusListener();
    };
  }, [navigation]);

  return isVisible;
}
