import type { ReactNode } from 'react';

import type { ProtocolColor } from '@/core/model';
import { IconTile } from '@/design/Icon';
import type { IconName } from '@/design/icons';
import { useTheme } from '@/design/theme';

interface ProtocolTileProps {
  color: ProtocolColor;
  icon?: IconName;
}

export function ProtocolTile({ color, icon = 'syringe' }: ProtocolTileProps): ReactNode {
  return <IconTile name={icon} tint={useTheme().accents[color]} />;
}
