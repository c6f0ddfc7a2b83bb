import { NavigationContext, StackActions } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, useId, useState } from 'react';
import { durationsMs } from '../styles/tokens';

/** The topmost modal comes first. */
let visibleModalIds = [];

/**
 * Adapts the `action` of a link or notification. NAVIGATE reuses the focused screen when it has the
 * target's name, which would leave its modal on top or unmount its form, so it becomes a PUSH.
 */
export function getModalSafeAction(action) {
  const shouldPush =
    visibleModalIds.length > 0 && action?.type === 'NAVIGATE' && !action.payload.pop;
  return shouldPush ? StackActions.push(action.payload.name, action.payload.params) : action;
}

/**
 * Ties a modal to the screen that renders it, and returns whether to show it. When another screen
 * gains the focus, the modal is closed, or with `shouldRestore` hidden until its screen is back.
 */
export function useScreenModal({ onClose, shouldRestore = false }) {
  const navigation = useContext(NavigationContext);
  const modalId = useId();
  const [isVisible, setIsVisible] = useState(true);
  const dismissModal = useEffectEvent(() => (shouldRestore ? setIsVisible(false) : onClose()));

  useEffect(() => {
    if (!isVisible) return undefined;
    visibleModalIds = [modalId, ...visibleModalIds];
    return () => {
      visibleModalIds = visibleModalIds.filter((id) => id !== modalId);
    };
  }, [isVisible, modalId]);

  useEffect(() => {
    if (!navigation) return undefined;
    let timeoutId;
    const removeBlurListener = navigation.addListener('blur', () => {
      // iOS cannot dismiss nested modals together, so they go one by one from the top.
      const depth = Math.max(visibleModalIds.indexOf(modalId), 0);
      timeoutId = setTimeout(() => dismissModal(), depth * durationsMs.normal);
    });
    const removeFocusListener = navigation.addListener('focus', () => {
      clearTimeout(timeoutId);
      setIsVisible(true);
    });
    return () => {
      clearTimeout(timeoutId);
      removeBlurListener();
      removeFocusListener();
    };
  }, [navigation, modalId]);

  return isVisible;
}
