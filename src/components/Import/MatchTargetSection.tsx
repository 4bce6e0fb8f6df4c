import type { ReactNode } from 'react';
import { formatInteger } from '../../utils/formatCount';
import ListGroup from '../Layout/ListGroup';
import AppText from '../Text/AppText';
import SectionHeading from '../Text/SectionHeading';
import type { MatchTarget } from './playerAssignments';

/** A sheet is not virtualized, and a file can have a thousand names. */
export const MAX_LISTED_TARGET_COUNT = 15;

interface MatchTargetSectionProps {
  title: string;
  targets: MatchTarget[];
  renderTarget(target: MatchTarget): ReactNode;
}

export default function MatchTargetSection({
  title,
  targets,
  renderTarget,
}: MatchTargetSectionProps): ReactNode {
  if (targets.length === 0) {
    return null;
  }
  const unlistedCount = targets.length - MAX_LISTED_TARGET_COUNT;

  return (
    <>
      <SectionHeading title={title} />
      <ListGroup>
        {targets.slice(0, MAX_LISTED_TARGET_COUNT).map(renderTarget)}
      </ListGroup>
      {unlistedCount > 0 && (
        <AppText variant="caption" className="text-center">
          Search to find {formatInteger(unlistedCount)} more
        </AppText>
      )}
    </>
  );
}
