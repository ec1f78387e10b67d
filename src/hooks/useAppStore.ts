import {useDispatch, useSelector} from 'react-redux';
import type {RootState} from '../core/rootReducer';
import type {AppDispatch} from '../core/storeTypes';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
