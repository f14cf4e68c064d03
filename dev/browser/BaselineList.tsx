import { useState, type ReactElement } from 'react';
import { Button, FlatList, StyleSheet, Text } from 'react-native';

interface BaselineListProps {
  rowCount: number;
}

/** The benchmark's reference: a FlatList with default props and one Text for each row. */
export function BaselineList({ rowCount }: BaselineListProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const rows = Array.from({ length: rowCount }, (_, index) => `Project ${index}\nClient\n$450.00`);

  if (!isOpen) return <Button title="Open list" onPress={() => setIsOpen(true)} />;
  return (
    <FlatList
      testID="list"
      data={rows}
      keyExtractor={(row) => row}
      renderItem={({ item }) => (
        <Text testID="baseline-row" style={styles.row}>
          {item}
        </Text>
      )}
    />
  );
}

const styles = StyleSheet.create({
  row: { height: 125, padding: 16, fontSize: 16, backgroundColor: 'white' },
});
