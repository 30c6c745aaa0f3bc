import {useIsWideScreen} from '@/shared/lib/useIsWideScreen';
import {memo} from 'react';
import {useBatchedValue} from '../model/useBatchedValue';
import {useBoard} from '../model/useBoard';
import type {BoardData} from '../model/useBoardData';
import {DragArea} from './drag/DragArea';
import {PhoneBoard} from './PhoneBoard';
import {BoardSheets} from './sheets/BoardSheets';
import {WideBoard} from './WideBoard';

const BoardContent = memo(function BoardContent({
  data,
}: {
  data: BoardData;
}): React.JSX.Element {
  const board = useBoard(data);
  const Layout = useIsWideScreen() ? WideBoard : PhoneBoard;
  return (
    <DragArea onDrop={board.runAction}>
      <Layout board={board} />
      <BoardSheets board={board} />
    </DragArea>
  );
});

export function Board({data}: {data: BoardData}): React.JSX.Element {
  return <BoardContent data={useBatchedValue(data)} />;
}
