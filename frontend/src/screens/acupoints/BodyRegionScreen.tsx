import { bodyRegions } from '@fragrant-path/knowledge/atlas/bodyRegions';
import { plates } from '@fragrant-path/knowledge/atlas/plates';
import { useState, type ReactElement } from 'react';
import { AppText } from '../../components/base/AppText';
import { RadioChips } from '../../components/base/Chip';
import { ItemList } from '../../components/base/ItemList';
import { StackScreen } from '../../components/base/Screen';
import { PlateMap } from '../../components/chart/atlas/PlateMap';
import { useOpenContent } from '../../components/domain/contentLinks';
import { ContentRow } from '../../components/domain/ContentRow';
import { NotFoundScreen } from '../../components/state/NotFoundScreen';
import type { ScreenProps } from '../../types/routes';

export function BodyRegionScreen({ route }: ScreenProps<'BodyRegion'>): ReactElement {
  const openContent = useOpenContent();
  const [selectedPlateId, setSelectedPlateId] = useState<string>();
  const region = bodyRegions.findById(route.params.id);
  if (!region) return <NotFoundScreen />;

  const plate = plates.getById(selectedPlateId ?? region.plateIds[0]);
  const plateOptions = region.plateIds.map((id) => ({
    value: id,
    label: plates.getById(id).title,
  }));
  return (
    <StackScreen title={region.name} background="surface">
      <ItemList
        data={Object.keys(plate.placements)}
        keyExtractor={(id) => id}
        renderItem={({ item }) => <ContentRow type="acupoint" id={item} />}
        initialNumToRender={3}
        header={
          <>
            {plateOptions.length > 1 && (
              <RadioChips
                label="View"
                options={plateOptions}
                value={plate.id}
                onChange={setSelectedPlateId}
              />
            )}
            <PlateMap
              plateId={plate.id}
              onSelectAcupoint={(id) => openContent({ type: 'acupoint', id })}
            />
            <AppText
              variant="caption"
              color="textSecondary"
            >{`${plate.caption} Tap a point to open it.`}</AppText>
          </>
        }
      />
    </StackScreen>
  );
}
