import { createContext, use, useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { SuccessOverlay } from '../components/common/SuccessOverlay.js';
import { useServices } from './ServicesContext.js';

const DISPLAY_MS = 1400;

const SuccessContext = createContext(null);

/** Returns `showSuccess({ title, text })`, which marks a milestone with the seal and a haptic. */
export const useShowSuccess = () => use(SuccessContext);

export function SuccessProvider({ children }) {
  const { playSuccessHaptic } = useServices();
  const [content, setContent] = useState(null);

  useEffect(() => {
    if (!content) return undefined;
    playSuccessHaptic();
    AccessibilityInfo.announceForAccessibility(`${content.title}. ${content.text}`);
    const timer = setTimeout(() => setContent(null), DISPLAY_MS);
    return () => clearTimeout(timer);
  }, [content, playSuccessHaptic]);

  return (
    <SuccessContext value={setContent}>
      {children}
      {content && <SuccessOverlay {...content} />}
    </SuccessContext>
  );
}
