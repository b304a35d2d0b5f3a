import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { mm, toMm } from '../../domain/lengths';
import { spacingProblem, type PlanOptions } from '../../domain/plans/options';
import type { PlanChoices, ScreenProps } from '../routes';

// What is being planned is kept in the screen's link, so that it survives a reload.

/** A server refuses to reload an address much longer than this. */
export const LONGEST_LINK = 4000;

type Props = ScreenProps<'NewPlan'>;

/** The choices that the link held when this part of the screen first appeared. */
export function useKeptChoices(): PlanChoices {
  const { params = {} } = useRoute<Props['route']>();
  return useState(params)[0];
}

export function useKeep(choices: PlanChoices) {
  const navigation = useNavigation<Props['navigation']>();
  const key = JSON.stringify(choices);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the key stands for the choices
  useEffect(() => navigation.setParams(choices), [navigation, key]);
}

export const keptOptions = ({ gap, margin, straightCuts }: PlanOptions, usual: PlanOptions): PlanChoices => ({
  gap: gap === usual.gap ? undefined : String(toMm(gap)),
  margin: margin === usual.margin ? undefined : String(toMm(margin)),
  straight: straightCuts === usual.straightCuts ? undefined : String(straightCuts),
});

/** Anyone can type a link, so a spacing that could not have been chosen is ignored. */
export function optionsFrom({ gap, margin, straight }: PlanChoices, usual: PlanOptions): PlanOptions {
  const spacing = (text = '') => {
    const length = mm(parseFloat(text));
    return length >= 0 && !spacingProblem(length, 'metric') ? length : undefined;
  };
  return {
    gap: spacing(gap) ?? usual.gap,
    margin: spacing(margin) ?? usual.margin,
    straightCuts: straight ? straight === 'true' : usual.straightCuts,
  };
}
