import { useFocusEffect } from "expo-router";
import { useAtomValue } from "jotai";
import { useCallback, useState, type ReactNode } from "react";

import { useAppContext } from "@/components/hooks/use-app-context";
import AppText from "@/components/ui/AppText";
import Icon from "@/components/ui/Icon";
import Row from "@/components/ui/Row";
import Spinner from "@/components/ui/Spinner";
import { formatByteCount, formatCount } from "@/lib/format";
import { libraryStatusAtom } from "@/lib/library/track-store";
import { showError } from "@/lib/messages";
import { musicStorageAtom } from "@/lib/settings/storage-usage";

export default function StorageRow(): ReactNode {
  const { services, store } = useAppContext();
  const { state } = useAtomValue(libraryStatusAtom);
  const { trackCount, byteCount } = useAtomValue(musicStorageAtom);
  const [availableBytes, setAvailableBytes] = useState<number | null>(null);

  useFocusEffect(
    useCallback(() => {
      services.fileStore
        .getAvailableBytes()
        .then(setAvailableBytes, (error: unknown) => showError(store, error));
    }, [services, store]),
  );

  const details = [
    state === "ready" && formatCount(trackCount, "track"),
    state === "failed" && "Your library couldn't be read",
    availableBytes !== null && `${formatByteCount(availableBytes)} free`,
  ];
  return (
    <Row
      leading={<Icon name="chart-donut" size={24} color="primary" />}
      title="Storage used"
      subtitle={details.filter(Boolean).join(" · ")}
      trailing={
        <>
          {state === "loading" && <Spinner size="small" />}
          {state === "ready" && (
            <AppText color="textMuted">{formatByteCount(byteCount)}</AppText>
          )}
        </>
      }
    />
  );
}
