import { openURL } from "expo-linking";
import type { ReactNode } from "react";

import { useAction } from "@/components/hooks/use-action";
import Icon from "@/components/ui/Icon";
import Row from "@/components/ui/Row";
import Touchable from "@/components/ui/Touchable";

type LinkRowProps = { title: string; subtitle: string; url: string };

/** Opens `url` in the system's browser. */
export default function LinkRow({ url, ...rowProps }: LinkRowProps): ReactNode {
  const open = useAction(() => openURL(url));
  return (
    <Touchable role="link" onPress={open.run}>
      <Row {...rowProps} trailing={<Icon name="open-in-new" size={20} />} />
    </Touchable>
  );
}
