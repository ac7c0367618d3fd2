import type { MantineThemeComponents } from '@mantine/core';
import { ArrowDown2 } from 'iconsax-reactjs';

import classes from './component-overrides.module.css';

const dialogDefaultProps = {
  padding: 'lg',
  closeButtonProps: { 'aria-label': 'Close', size: 44, iconSize: 22, radius: 'xl' },
  overlayProps: { backgroundOpacity: 0.5, blur: 2 },
};

// Plain objects instead of `Component.extend`, which would pull each component into the entry chunk.
export const componentOverrides: MantineThemeComponents = {
  ActionIcon: { defaultProps: { variant: 'subtle', color: 'neutral', size: 44, radius: 'xl' } },
  Alert: { classNames: { root: classes.alert } },
  Anchor: { defaultProps: { fw: 700 } },
  Badge: { defaultProps: { variant: 'light' }, classNames: { root: classes.badge } },
  Button: { defaultProps: { radius: 'xl' }, classNames: { root: classes.button } },
  Checkbox: {
    defaultProps: { iconColor: 'var(--color-on-primary)', radius: 'sm' },
    classNames: { input: classes.choice, label: classes.choiceLabel },
  },
  Drawer: {
    defaultProps: { ...dialogDefaultProps, position: 'bottom' },
    classNames: { content: classes.sheet, title: classes.dialogTitle },
  },
  Input: { classNames: { wrapper: classes.inputWrapper, input: classes.input } },
  InputWrapper: {
    defaultProps: { inputWrapperOrder: ['label', 'input', 'error', 'description'] },
    classNames: {
      label: classes.inputLabel,
      description: classes.inputNote,
      error: classes.inputNote,
    },
  },
  Menu: {
    defaultProps: {
      position: 'bottom-end',
      shadow: 'md',
      radius: 14,
      withInitialFocusPlaceholder: false,
      // Keeps the menu inside its page's landmark, and next to its button for screen readers.
      withinPortal: false,
    },
    classNames: { item: classes.option },
  },
  Modal: {
    defaultProps: { ...dialogDefaultProps, centered: true, radius: 'xl', size: 500 },
    classNames: { inner: classes.modalInner, content: classes.modal, title: classes.dialogTitle },
  },
  Notification: {
    defaultProps: { radius: 'lg', withBorder: true, closeButtonProps: { 'aria-label': 'Dismiss' } },
  },
  Radio: {
    defaultProps: { iconColor: 'var(--color-on-primary)' },
    classNames: { radio: classes.choice, label: classes.choiceLabel },
  },
  SegmentedControl: {
    defaultProps: { radius: 'xl', withItemsBorders: false },
    classNames: { label: classes.segmentLabel },
  },
  Select: {
    defaultProps: {
      allowDeselect: false,
      checkIconPosition: 'right',
      nothingFoundMessage: 'Nothing matches',
      rightSection: <ArrowDown2 size={16} aria-hidden />,
      rightSectionPointerEvents: 'none',
      comboboxProps: { shadow: 'md', withinPortal: false },
    },
    classNames: { option: classes.option },
  },
  Switch: {
    defaultProps: { size: 'md', withThumbIndicator: false },
    classNames: { label: classes.choiceLabel },
  },
};
