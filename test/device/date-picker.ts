import { useEffect } from 'react';

import { device } from './state';

export const DateTimePickerAndroid = {
  open(props) {
    device.datePicker = props;
  },
};

export default function DateTimePicker(props) {
  useEffect(() => {
    device.datePicker = props;
    return () => {
      device.datePicker = null;
    };
  });
  return null;
}
