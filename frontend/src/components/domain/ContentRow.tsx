import { capitalize, formatAcupointName } from '@fragrant-path/knowledge/formatting';
import { acupoints } from '@fragrant-path/knowledge/library/acupoints';
import { articles, terms } from '@fragrant-path/knowledge/library/articles';
import { conditions } from '@fragrant-path/knowledge/library/conditions';
import { oils } from '@fragrant-path/knowledge/library/oils';
import type { Oil } from '@fragrant-path/knowledge/schemas/oil';
import type { ContentReference, ContentType } from '@fragrant-path/knowledge/taxonomy';
import { memo, type ReactElement } from 'react';
import { IconWell } from '../base/IconWell';
import { ListRow, type ListRowProps } from '../base/ListRow';
import { OilEmblem } from '../chart/artwork/OilEmblem';
import { AcupointThumbnail } from '../chart/atlas/AcupointThumbnail';
import { getSystemIcon, TOPICS } from './categories';
import { useIsContentLocked, useOpenContent } from './contentLinks';

interface ContentRowProps extends ContentReference {
  caption?: string;
  onOpen?: () => void;
}

type RowContent = Pick<ListRowProps, 'title' | 'caption' | 'leading'>;

export function OilPicture({ oil, size }: { oil: Oil; size: number }): ReactElement {
  return (
    <OilEmblem
      plantPart={oil.kind === 'blend' ? 'blend' : oil.plantPart}
      nature={oil.nature}
      size={size}
    />
  );
}

const ROW_BUILDERS: Record<ContentType, (id: string) => RowContent | undefined> = {
  oil: (id) => {
    const oil = oils.findById(id);
    return (
      oil && {
        title: oil.name,
        caption: `${oil.hazardous ? 'Hazardous' : capitalize(oil.nature)} · ${oil.kind === 'blend' ? oil.principle : oil.latinName}`,
        leading: <OilPicture oil={oil} size={48} />,
      }
    );
  },
  condition: (id) => {
    const condition = conditions.findById(id);
    return (
      condition && {
        title: condition.name,
        caption: `${condition.chineseName} · ${condition.patterns.length} patterns`,
        leading: <IconWell name={getSystemIcon(condition.systemId)} />,
      }
    );
  },
  acupoint: (id) => {
    const acupoint = acupoints.findById(id);
    return (
      acupoint && {
        title: formatAcupointName(acupoint),
        caption: `${acupoint.chineseName} · ${acupoint.englishName}`,
        leading: <AcupointThumbnail acupointId={id} size={48} />,
      }
    );
  },
  article: (id) => {
    const article = articles.findById(id);
    return (
      article && {
        title: article.title,
        caption: article.summary,
        leading: <IconWell name={TOPICS[article.topic].icon} />,
      }
    );
  },
  term: (id) => {
    const term = terms.findById(id);
    return (
      term && {
        title: capitalize(term.name),
        caption: term.chineseName && `${term.chineseName} ${term.pinyin}`,
        leading: <IconWell name="book" />,
      }
    );
  },
};

/** A row that opens a library record. An id that the library lacks still shows, with its `caption`. */
export const ContentRow = memo(function ContentRow({
  type,
  id,
  caption,
  onOpen,
}: ContentRowProps): ReactElement {
  const openContent = useOpenContent();
  const isLocked = useIsContentLocked({ type, id });
  const content = ROW_BUILDERS[type](id) ?? { title: `${id} (no longer in the library)` };
  const handlePress = (): void => {
    onOpen?.();
    openContent({ type, id });
  };
  return (
    <ListRow
      {...content}
      caption={caption ?? content.caption}
      isLocked={isLocked}
      onPress={handlePress}
    />
  );
});
