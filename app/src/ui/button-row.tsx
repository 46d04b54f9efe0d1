import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from './layout';
import { useIsDesktop } from './theme';

interface ButtonRowProps {
  /** The side that the buttons keep to on desktops. */
  justify?: 'flex-start' | 'flex-end';
  children: ReactNode;
}

/** Buttons that fill each line on phones, and keep their own width on desktops. */
export function ButtonRow({ justify = 'flex-end', children }: ButtonRowProps): ReactNode {
  const cellStyle = useIsDesktop() ? styles.desktopCell : styles.phoneCell;
  return (
    <Row wrap justify={justify}>
      {Children.map(children, (child) => child && <View style={cellStyle}>{child}</View>)}
    </Row>
  );
}

const styles = StyleSheet.create({
  phoneCell: { flexGrow: 1, maxWidth: '100%' },
  desktopCell: { minWidth: 144, maxWidth: '100%' },
});
