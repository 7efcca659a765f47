import { useAtom } from 'jotai';
import { StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { snackbarAtom } from '../atoms/snackbarAtom';
import { MAX_CONTENT_WIDTH, touchTarget } from '../theme/spacing';

const TAB_BAR_HEIGHT = 80;

export function SnackbarHost() {
  const [message, setMessage] = useAtom(snackbarAtom);
  if (!message) {
    return null;
  }
  return (
    <Snackbar
      key={message.text}
      visible
      action={message.action && { ...message.action, contentStyle: styles.action }}
      onDismiss={() => setMessage(null)}
      wrapperStyle={styles.wrapper}
    >
      {message.text}
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: { alignSelf: 'center', bottom: TAB_BAR_HEIGHT, maxWidth: MAX_CONTENT_WIDTH },
  action: { minHeight: touchTarget.standard },
});
