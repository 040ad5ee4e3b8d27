import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import NoMailSheet from "@/components/export/NoMailSheet";
import { useCsvExport } from "@/components/export/use-csv-export";
import Button from "@/components/ui/Button";
import { SPACING } from "@/lib/theme";

export default function LogExportButtons(): ReactNode {
  const csvExport = useCsvExport("log");
  return (
    <View style={styles.row}>
      <Button
        label="Export by email"
        icon="email-outline"
        variant="outlined"
        isLoading={csvExport.isRunning}
        onPress={csvExport.email}
        style={styles.button}
      />
      <Button
        label="Share"
        variant="outlined"
        isDisabled={csvExport.isRunning}
        onPress={csvExport.share}
        style={styles.button}
      />
      <NoMailSheet csvExport={csvExport} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  button: { flexGrow: 1 },
});
