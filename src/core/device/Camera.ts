import type { ComponentType } from 'react';

export interface CameraViewProps {
  isActive: boolean;
}

export interface Camera {
  View: ComponentType<CameraViewProps>;
}
