import type {NavigatorScreenParams} from '@react-navigation/native';
import type {NativeStackScreenProps} from '@react-navigation/native-stack';
import type {ItemDocument, ItemType} from '../domain/item';
import type {UnitSystem} from '../domain/length/units';

export const ROUTES = {
  onboarding: 'Onboarding',
  tabs: 'Tabs',
  homeTab: 'HomeTab',
  projectsTab: 'ProjectsTab',
  devicesTab: 'DevicesTab',
  projectDetail: 'ProjectDetail',
  measurementEditor: 'MeasurementEditor',
  markupEditor: 'MarkupEditor',
  roomPlanEditor: 'RoomPlanEditor',
  export: 'Export',
  projectReport: 'ProjectReport',
  devices: 'Devices',
  lightControl: 'LightControl',
  settings: 'Settings',
} as const;

export const EDITOR_ROUTES = {
  measurement: ROUTES.measurementEditor,
  markup: ROUTES.markupEditor,
  roomplan: ROUTES.roomPlanEditor,
} as const satisfies Record<ItemType, string>;

export interface EditorParams {
  /** The saved item or recovered draft to open. Absent for a new item. */
  itemId?: string;
  /** The project of a new item. If absent, the first Save asks for one. */
  projectId?: string;
  /** Resumes the item's recovered draft without asking. */
  shouldResumeDraft?: boolean;
}

export type TabParamList = {
  [ROUTES.homeTab]: undefined;
  [ROUTES.projectsTab]: undefined;
  [ROUTES.devicesTab]: undefined;
};

export type RootStackParamList = {
  [ROUTES.onboarding]: undefined;
  [ROUTES.tabs]: NavigatorScreenParams<TabParamList> | undefined;
  [ROUTES.projectDetail]: {projectId: string};
  [ROUTES.measurementEditor]: EditorParams;
  [ROUTES.markupEditor]: EditorParams;
  [ROUTES.roomPlanEditor]: EditorParams;
  /** Takes the document itself, so that unsaved work can be exported. */
  [ROUTES.export]: {document: ItemDocument; unitSystem: UnitSystem; projectId: string | null};
  [ROUTES.projectReport]: {projectId: string};
  [ROUTES.devices]: undefined;
  [ROUTES.lightControl]: {deviceId: string} | undefined;
  [ROUTES.settings]: undefined;
};

export type RootScreenProps<Route extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Route
>;
