import { createContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { useTextScale } from '../../platform/surface';

const LEAST_WIDTH = 800;
const LEAST_WIDTH_TO_PIN = 1000;

/** Whether the window has room for two columns that each scroll. */
export const useRoomBeside = () => useWindowDimensions().width >= LEAST_WIDTH * useTextScale();

/** Whether a form's drawing stands beside its fields, rather than above them. */
export const useRoomToPin = () => useWindowDimensions().width >= LEAST_WIDTH_TO_PIN * useTextScale();

/** Given to a list that stands beside its detail on a wide screen, with the record that is open there. */
export const BesideContext = createContext<{ openId?: string } | null>(null);
