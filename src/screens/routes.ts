import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp, NativeStackScreenProps } from '@react-navigation/native-stack';

/** What has been chosen on the planning screen. Spacings are in millimetres, and `switched` lists panel ids. */
export type PlanChoices = Partial<
  Record<'cloth' | 'roll' | 'gap' | 'margin' | 'straight' | 'switched' | 'split', string>
>;

/** Every tab's stack can show every record, so that Back always returns to where the person was. */
export type Routes = {
  Loft: undefined;
  Settings: undefined;
  Week: undefined;
  Orders: undefined;
  Projects: undefined;
  /** `thenBack` returns to the form that needed the project. */
  NewProject: { thenBack?: boolean } | undefined;
  NewQuote: undefined;
  Project: { id: string };
  PriceQuote: { id: string };
  EditProject: { id: string };
  ImportPanels: { projectId: string };
  MakePanels: { projectId: string };
  /** `kind` names a maker. */
  NewAssembly: { projectId: string; kind: string };
  EditAssembly: { id: string };
  /** A project's Marked panels, those of an earlier plan or of a roll, or a selection with commas between its ids. */
  NewPlan:
    | ({ projectId?: string; planId?: string; waitingOn?: string; panelIds?: string } & PlanChoices)
    | undefined;
  Plan: { id: string };
  /** Without a `piece`, it shows the first that is still to cut. */
  Cutting: { id: string; piece?: string };
  Cloth: undefined;
  NewRoll: undefined;
  Roll: { id: string };
  EditRoll: { id: string };
  ImportRolls: undefined;
  CountStock: undefined;
  Panels: undefined;
  NewPanel: { projectId?: string; copyOf?: string } | undefined;
  Panel: { id: string };
  /** `others` lists the rest of a fold, with commas between the ids. */
  EditPanel: { id: string; others?: string };
  /** Without a `rollId`, the cloths are for the panel's own roll. */
  /** `pricedOn` is the width, in millimetres, that a quote is being priced on. Saving returns to that form. */
  SplitPanel: { id: string; rollId?: string; pricedOn?: string } & Pick<PlanChoices, 'margin'>;
  Tools: undefined;
  Notes: undefined;
  Note: { id: string };
};

export const TABS = ['Loft', 'Projects', 'Cloth', 'Panels', 'Tools'] as const;
export type Tab = (typeof TABS)[number];

export type TabRoutes = Record<`${Tab}Tab`, NavigatorScreenParams<Routes> | undefined>;

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

export const useGo = () => useNavigation<NativeStackNavigationProp<Routes>>();

/** Switches to a tab's own list, whatever that tab was showing. */
export function useOpenTab() {
  const navigation = useNavigation<NativeStackNavigationProp<TabRoutes>>();
  return (tab: Tab) => navigation.navigate(`${tab}Tab`, { screen: tab, pop: true });
}
