import { Module } from '@nestjs/common';
import { ImportWriter } from './import-writer';
import { UndoRepository } from './undo.repository';

@Module({ providers: [ImportWriter, UndoRepository], exports: [ImportWriter] })
export class ImportsModule {}
