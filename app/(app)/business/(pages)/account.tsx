export default function EmptyScreen(): null {
  return null;
}
