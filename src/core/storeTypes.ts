import type {Store, ThunkAction, ThunkDispatch, UnknownAction} from '@reduxjs/toolkit';
import type {AppServices} from '../services/AppServices';
import type {ProjectRepository} from '../services/storage/ProjectRepository';
import type {RootState} from './rootReducer';

interface ThunkServices extends AppServices {
  repository: ProjectRepository;
}

export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkServices, UnknownAction>;
export type AppDispatch = ThunkDispatch<RootState, ThunkServices, UnknownAction>;
export type AppStore = Store<RootState> & {dispatch: AppDispatch};
