import { foldText, namesToOffer } from '@baytill/domain';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo } from 'react';
import { useAppSelector } from '../../../redux/hooks';
import { selectFleet } from '../../../redux/selectors/vehicles';
import {
  MAKES_URL,
  modelsUrl,
  useCatalogueListQuery,
  useKeptCatalogueListQuery,
} from '../../../services/vehicleCatalogueService';

const NONE: string[] = [];

/** What the device has kept, until the server answers. */
function useCatalogueList(url: string | typeof skipToken) {
  const kept = useKeptCatalogueListQuery(url);
  return useCatalogueListQuery(url).currentData ?? kept.currentData ?? NONE;
}

const sameAs = (typed: string) => {
  const key = foldText(typed);
  return (name: string | null | undefined) => foldText(name ?? '') === key;
};

export function useMakesAndModels(typedMake: string) {
  const { listed } = useAppSelector(selectFleet);
  const usedMakes = useMemo(() => listed.map(({ make }) => make), [listed]);
  const knownMakes = useCatalogueList(MAKES_URL);
  // Only a whole make is looked up, not each letter on the way to it.
  const knownMake = useMemo(() => knownMakes.find(sameAs(typedMake)), [knownMakes, typedMake]);
  const knownModels = useCatalogueList(knownMake ? modelsUrl(knownMake) : skipToken);
  return {
    makes: useMemo(() => namesToOffer(usedMakes, knownMakes), [usedMakes, knownMakes]),
    models: useMemo(() => {
      const spellings = [...new Set(usedMakes)].filter(sameAs(typedMake));
      const ofMake = listed.filter(({ make }) => make && spellings.includes(make));
      return namesToOffer(
        ofMake.map(({ model }) => model),
        knownModels,
      );
    }, [listed, usedMakes, typedMake, knownModels]),
  };
}
