import type { TreeNode } from '@nearside/phone/src/platform/node-trees';
import type { Widget } from '../display/types';

const TEXT_VIEW = 'android.widget.TextView';

/** Returns a passive view without text, changed by `fields`. */
export function createNode(id: number, fields: Partial<TreeNode> = {}): TreeNode {
  return {
    id,
    className: 'android.view.ViewGroup',
    text: '',
    contentDescription: '',
    hintText: '',
    labelText: '',
    stateDescription: '',
    errorText: '',
    caretIndex: -1,
    range: null,
    traversalBeforeId: null,
    traversalAfterId: null,
    isHeading: false,
    isPassword: false,
    isEditable: false,
    isCheckable: false,
    isChecked: false,
    isSelected: false,
    isEnabled: true,
    isClickable: false,
    isLongClickable: false,
    isFocusable: false,
    isFocused: false,
    isCollection: false,
    canScrollForward: false,
    canScrollBackward: false,
    children: [],
    ...fields,
  };
}

/** Builds the views that an Android app typically uses for `widget`. */
export function createWidgetNode(
  widget: Widget,
  isFocused: boolean,
  getNodeId: (viewName: string) => number,
): TreeNode {
  const { label, detail, field, isChecked = false } = widget;
  const createView = (viewName: string, fields: Partial<TreeNode>) =>
    createNode(getNodeId(viewName), fields);
  const createRoot = (fields: Partial<TreeNode>) =>
    createView('root', {
      isClickable: widget.onClick !== undefined,
      isLongClickable: widget.onLongClick !== undefined,
      isFocusable: widget.onClick !== undefined,
      ...fields,
    });
  const createTitle = () => createView('title', { className: TEXT_VIEW, text: label });

  if (field) {
    return createRoot({
      className: 'android.widget.EditText',
      text: field.isPassword ? '•'.repeat(field.text.length) : field.text,
      hintText: label,
      caretIndex: field.selectionEnd,
      isPassword: field.isPassword,
      isEditable: true,
      isClickable: true,
      isFocusable: true,
      isFocused,
    });
  }
  switch (widget.role) {
    case 'button':
      return createRoot({ className: 'android.widget.Button', text: label });
    case 'checkbox':
      return createRoot({
        className: 'android.widget.CheckBox',
        text: label,
        isCheckable: true,
        isChecked,
      });
    case 'switch': {
      const thumb = { className: 'android.widget.Switch', isCheckable: true, isChecked };
      return createRoot({ children: [createTitle(), createView('switch', thumb)] });
    }
    case 'row':
      return createRoot({
        children: [
          createView('icon', { className: 'android.widget.ImageView' }),
          createTitle(),
          createView('summary', { className: TEXT_VIEW, text: detail ?? '' }),
        ],
      });
    case 'map':
      return createRoot({ className: 'android.widget.ImageView', contentDescription: label });
    default:
      return createRoot({
        className: TEXT_VIEW,
        text: label,
        isHeading: widget.role === 'heading',
      });
  }
}
