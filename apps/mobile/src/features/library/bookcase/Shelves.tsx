import { createShelf, SHELF_COUNT, type Tier } from '@rafta/logic/shelving';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/controls/Button';
import { save } from '@/state/save';
import { makeStyles } from '@/theme';
import { drawnRows } from '../drag/boardGeometry';
import type { Piece } from '../furniture/useFurnitureMenu';
import { BookcaseFrame } from './BookcaseFrame';
import { DrawnShelf } from './DrawnShelf';
import type { RowProps } from './SpinesInView';

interface Props extends RowProps {
  bookcaseId: string;
  tiers: readonly Tier[];
  rowEdges: readonly number[];
  /** The part of the bookcase's height to draw. */
  from: number;
  to: number;
  onMenu: (piece: Piece) => void;
}

export function Shelves({ bookcaseId, tiers, rowEdges, from, to, ...shared }: Props): ReactElement {
  const { t } = useTranslation('library');
  const styles = useStyles();
  const rows = drawnRows(tiers);
  return (
    <BookcaseFrame>
      {tiers.map((tier, index) => {
        const row = rows.indexOf(tier.front);
        const [top = 0, bottom = 0] = [rowEdges[tier.back ? row - 1 : row], rowEdges[row + 1]];
        return (
          <DrawnShelf
            key={tier.front.id}
            {...shared}
            {...tier}
            shelfNumber={index + 1}
            row={row}
            inView={bottom > from && top < to}
          />
        );
      })}
      {tiers.length < SHELF_COUNT.max && (
        <Button
          compact
          variant="muted"
          icon={Plus}
          label={t('addShelf')}
          onPress={() => save((current) => createShelf(current, bookcaseId))}
          style={styles.addShelf}
        />
      )}
    </BookcaseFrame>
  );
}

const useStyles = makeStyles(({ space }) => ({
  addShelf: { alignSelf: 'center', marginBottom: space.lg },
}));
