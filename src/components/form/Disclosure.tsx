import { useState, type ReactElement, type ReactNode } from 'react';
import { Touchable } from '../controls/Touchable';
import { Icon } from '../Icon';
import { Column, Row } from '../Stack';
import { Text } from '../Text';

interface DisclosureProps {
  title: string;
  /** Shown while collapsed. */
  summary?: string;
  /** Expands the fields, so that the error is visible. */
  hasError: boolean;
  children: ReactNode;
}

/** Optional fields that are collapsed until they are needed. */
export function Disclosure({ title, summary, hasError, children }: DisclosureProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  if (hasError && !isExpanded) setIsExpanded(true);

  return (
    <>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <Row>
          <Column grow>
            <Text variant="labelStrong" color="primary">
              {title}
            </Text>
            {!isExpanded && summary ? (
              <Text variant="caption" color="textMuted" numberOfLines={2}>
                {summary}
              </Text>
            ) : null}
          </Column>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="primary" />
        </Row>
      </Touchable>
      {isExpanded && children}
    </>
  );
}
