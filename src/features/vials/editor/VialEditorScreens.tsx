import type { ReactNode } from 'react';

import { WithRouteProtocol } from '../../protocols/WithRouteProtocol';
import { NotFoundScreen } from '../../shell/NotFoundScreen';
import { RequirePro } from '../RequirePro';
import { VialEditor } from './VialEditor';

export function NewVialScreen(): ReactNode {
  return (
    <RequirePro>
      <WithRouteProtocol>
        {(protocol) => <VialEditor protocol={protocol} vial={null} />}
      </WithRouteProtocol>
    </RequirePro>
  );
}

export function EditVialScreen(): ReactNode {
  return (
    <RequirePro>
      <WithRouteProtocol>
        {(protocol) =>
          protocol.openVial ? (
            <VialEditor protocol={protocol} vial={protocol.openVial} />
          ) : (
            <NotFoundScreen />
          )
        }
      </WithRouteProtocol>
    </RequirePro>
  );
}
