import { useState, type ReactNode } from "react";

import NoMailSheet from "@/components/export/NoMailSheet";
import { useCsvExport } from "@/components/export/use-csv-export";
import type { IconName } from "@/components/ui/Icon";
import MenuSheet from "@/components/ui/MenuSheet";
import PressableRow from "@/components/ui/PressableRow";
import Section from "@/components/ui/Section";
import Spinner from "@/components/ui/Spinner";
import type { ExportKind } from "@/lib/export/export-actions";

export default function ExportSection(): ReactNode {
  return (
    <Section title="Export">
      <ExportRow
        kind="tracks"
        icon="table-star"
        title="Tempo and ratings"
        subtitle="A spreadsheet of every track"
      />
      <ExportRow
        kind="log"
        icon="table-clock"
        title="Log"
        subtitle="A spreadsheet of every round danced"
      />
    </Section>
  );
}

type ExportRowProps = {
  kind: ExportKind;
  icon: IconName;
  title: string;
  subtitle: string;
};

function ExportRow({ kind, ...rowProps }: ExportRowProps): ReactNode {
  const csvExport = useCsvExport(kind);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  return (
    <>
      <PressableRow
        {...rowProps}
        hasChevron={!csvExport.isRunning}
        trailing={csvExport.isRunning && <Spinner size="small" />}
        onPress={() => setIsMenuOpen(true)}
      />
      {isMenuOpen && (
        <MenuSheet
          title={rowProps.title}
          items={[
            {
              label: "Export by email",
              icon: "email-outline",
              onPress: csvExport.email,
            },
            {
              label: "Share",
              icon: "export-variant",
              onPress: csvExport.share,
            },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      <NoMailSheet csvExport={csvExport} />
    </>
  );
}
