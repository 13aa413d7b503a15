import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import { Overlay } from './Overlays';

/** Fades in over the whole app. Android's back button closes it. */
export const Cover = ({ onClose, children }: { onClose(): unknown; children: ReactNode }) => (
  <Overlay>
    <Modal
      isVisible
      coverScreen={false}
      hasBackdrop={false}
      animationIn="fadeIn"
      animationInTiming={120}
      useNativeDriver
      onBackButtonPress={onClose}
      style={styles.modal}
    >
      {children}
    </Modal>
  </Overlay>
);

const styles = StyleSheet.create({
  modal: { margin: 0 },
});
