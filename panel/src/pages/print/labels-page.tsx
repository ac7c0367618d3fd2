import { Button } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { Printer } from 'iconsax-reactjs';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

import { EmptyState } from '../../components/empty-state';
import { Page } from '../../components/page';
import { QueryState } from '../../components/query-state';
import { useActiveBlocks } from '../../hooks/use-active-blocks';
import { useHasPrintedLabel } from '../../hooks/use-has-printed-label';
import { useSearchParam } from '../../hooks/use-search-param';
import { BlockLabel } from './block-label';
import { PrintButton } from './print-button';
import classes from './print.module.css';

export function LabelsPage(): ReactElement {
  const [blockId] = useSearchParam('block');
  const [, setHasPrintedLabel] = useHasPrintedLabel();
  const blocksQuery = useActiveBlocks();
  const blocks = blocksQuery.data?.filter((block) => !blockId || block.id === blockId) ?? [];

  useWindowEvent('afterprint', () => setHasPrintedLabel(true));

  return (
    <Page
      title={blockId ? 'Print label' : 'Print labels'}
      description="Cut along the outline and fix the label where people will tap or scan."
      backLink={{ to: '/blocks', label: 'Back to blocks' }}
      actions={blocks.length > 0 && <PrintButton />}
    >
      <QueryState query={blocksQuery}>
        {() =>
          blocks.length === 0 ? (
            <EmptyState
              icon={Printer}
              title="Nothing to print"
              description="Only active blocks have a label."
            >
              <Button component={Link} to="/blocks" variant="outline">
                Go to Blocks
              </Button>
            </EmptyState>
          ) : (
            <div className={classes.paper}>
              <div className={classes.labelGrid}>
                {blocks.map((block) => (
                  <BlockLabel key={block.id} block={block} />
                ))}
              </div>
            </div>
          )
        }
      </QueryState>
    </Page>
  );
}
