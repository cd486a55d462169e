import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../common/Avatar';
import { CheckboxMark } from '../common/CheckboxMark';

const MARK_SIZE = 40;

interface PayeeMarkProps {
  payee: string;
  /** Undefined outside selection mode. */
  isSelected?: boolean;
}

/** The payee's initial, or in selection mode a checkbox of the same size, so that the row does not shift. */
export function PayeeMark({ payee, isSelected }: PayeeMarkProps): ReactElement {
  return isSelected === undefined ? (
    <Avatar name={payee} size={MARK_SIZE} maxInitials={1} />
  ) : (
    <View style={styles.checkbox}>
      <CheckboxMark isChecked={isSelected} />
    </View>
  );
}

const styles = StyleSheet.create({
  checkbox: { width: MARK_SIZE, height: MARK_SIZE, alignItems: 'center', justifyContent: 'center' },
});
