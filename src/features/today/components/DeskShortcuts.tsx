import type { ReactElement } from 'react';
import { installedScreens, openPath } from '../../../services/navigation';
import { Row } from '../../../shared/components/layout';
import { Button } from '../../../shared/components/ui';

/** At a desk there is room for the entries of More that a manager opens most. */
export function DeskShortcuts(): ReactElement {
  return (
    <Row wrap gap="sm">
      {installedScreens().map(
        ({ name, path, title, menu }) =>
          menu?.isShortcut && (
            <Button
              key={name}
              grow
              variant="secondary"
              icon={menu.icon}
              label={title()}
              onPress={() => openPath(path)}
            />
          ),
      )}
    </Row>
  );
}
