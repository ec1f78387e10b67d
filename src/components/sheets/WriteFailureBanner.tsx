import type {FC} from 'react';
import {Banner} from '../layout/Banner';

export const WriteFailureBanner: FC = () => (
  <Banner
    tone="danger"
    message="That change couldn’t be saved. Check that the phone has free space, then try again."
  />
);
