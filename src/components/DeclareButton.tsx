import { useEffect, useState, type ReactElement } from 'react';
import { Button, type ButtonProps } from './Button';

export const DECLARE_LOCK_MS = 350;

/**
 * A button that sends to AADE. It appears where the previous screen's button was, so it ignores
 * presses at first: the second touch of a double tap must not make a tax record.
 */
export function DeclareButton(props: Omit<ButtonProps, 'isLocked'>): ReactElement {
  const [isLocked, setIsLocked] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsLocked(false), DECLARE_LOCK_MS);
    return () => clearTimeout(timer);
  }, []);
  return <Button {...props} isLocked={isLocked} />;
}
