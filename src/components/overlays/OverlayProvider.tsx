import { useMemo, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, Keyboard, Modal, Pressable, StyleSheet, View } from 'react-native';
import type { Palette } from '../../theme/palette';
import { useThemedStyles } from '../../theme/usePalette';
import { BottomSheet } from './BottomSheet';
import { ChoiceList } from './ChoiceList';
import { ConfirmDialog } from './ConfirmDialog';
import { OverlaysContext, type ConfirmRequest, type Overlays } from './useOverlays';
import { useOverlayTransition } from './useOverlayTransition';

type Overlay =
  | { kind: 'dialog'; request: ConfirmRequest; resolve(isConfirmed: boolean): void }
  | { kind: 'sheet'; title: string; content: ReactNode };

/**
 * Shows every sheet and dialog in one Modal, because iOS cannot open a Modal while another is open
 * or closing. Android's Back closes the overlay before it reaches the navigator.
 */
export function OverlayProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useThemedStyles(createStyles);
  const [overlay, setOverlay] = useState<Overlay>();
  const [isOpen, setIsOpen] = useState(false);
  const { progress, isMounted } = useOverlayTransition(isOpen);
  const isOpenRef = useRef(isOpen);
  isOpenRef.current = isOpen;

  const overlays = useMemo<Overlays>(() => {
    function openOverlay(nextOverlay: Overlay): void {
      Keyboard.dismiss();
      setOverlay(nextOverlay);
      setIsOpen(true);
    }
    return {
      isOverlayOpen: () => isOpenRef.current,
      askConfirmation: request =>
        new Promise(resolve => openOverlay({ kind: 'dialog', request, resolve })),
      showSheet: (title, content) => openOverlay({ kind: 'sheet', title, content }),
      showChoices: ({ title, onSelect, ...list }) => {
        const selectValue: typeof onSelect = value => {
          setIsOpen(false);
          onSelect(value);
        };
        openOverlay({
          kind: 'sheet',
          title,
          content: <ChoiceList {...list} onSelect={selectValue} />,
        });
      },
    };
  }, []);

  function closeOverlay(isConfirmed: boolean): void {
    setIsOpen(false);
    if (overlay?.kind === 'dialog') {
      overlay.resolve(isConfirmed);
    }
  }

  return (
    <OverlaysContext value={overlays}>
      {children}
      <Modal
        visible={isMounted}
        transparent
        statusBarTranslucent
        navigationBarTranslucent
        onRequestClose={() => closeOverlay(false)}
      >
        <View aria-modal style={[styles.container, !isOpen && styles.closing]}>
          <Animated.View aria-hidden style={[styles.backdrop, { opacity: progress }]}>
            <Pressable tabIndex={-1} onPress={() => closeOverlay(false)} style={styles.container} />
          </Animated.View>
          {overlay?.kind === 'dialog' && (
            <ConfirmDialog {...overlay.request} progress={progress} onAnswer={closeOverlay} />
          )}
          {overlay?.kind === 'sheet' && (
            <BottomSheet
              title={overlay.title}
              progress={progress}
              onClose={() => closeOverlay(false)}
            >
              {overlay.content}
            </BottomSheet>
          )}
        </View>
      </Modal>
    </OverlaysContext>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    container: { flex: 1 },
    closing: { pointerEvents: 'none' },
    backdrop: { position: 'absolute', inset: 0, backgroundColor: palette.backdrop },
  });
