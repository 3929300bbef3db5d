import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { IsBehindSheetContext, SetSheetContext } from './sheetContexts';
import { SheetOverlay } from './SheetOverlay';

/** Draws the open BottomSheet over `children`, and hides them from screen readers. */
export function SheetHost({ children }) {
  const [sheet, setSheet] = useState(null);
  const hasSheet = sheet !== null;

  return (
    <View style={styles.layer}>
      <View aria-hidden={hasSheet} collapsable={false} style={styles.layer}>
        <SetSheetContext value={setSheet}>
          <IsBehindSheetContext value={hasSheet}>
            {children}
          </IsBehindSheetContext>
        </SetSheetContext>
      </View>
      {hasSheet && <SheetOverlay key={sheet.id} {...sheet.props} />}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { flex: 1, overflow: 'hidden' } });
